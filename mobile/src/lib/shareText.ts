import { Share } from 'react-native';

/** Opens the share sheet. Android uses `title` as a mail's subject, and iOS `subject`. */
export async function shareText(title: string, message: string): Promise<'offered' | 'copied'> {
  await Share.share({ title, message }, { subject: title, dialogTitle: title });
  return 'offered';
}
