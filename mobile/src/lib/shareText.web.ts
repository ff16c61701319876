/** Most desktop browsers have no share sheet, so the text is copied instead. */
export async function shareText(title: string, text: string): Promise<'offered' | 'copied'> {
  try {
    await navigator.share({ title, text });
    return 'offered';
  } catch (failure) {
    const wasDismissed = failure instanceof DOMException && failure.name === 'AbortError';
    if (wasDismissed) return 'offered';
    await navigator.clipboard.writeText(text);
    return 'copied';
  }
}
