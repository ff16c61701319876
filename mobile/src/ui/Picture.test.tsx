import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { announceReconnection } from '@/api';
import { HomePicture } from './Picture';

jest.mock('expo-image', () => ({ Image: 'Image' }));

const photo = { id: 'front', url: '/full.jpg', thumbUrl: '/thumb.jpg' };
const picture = () => screen.queryByLabelText('The front');

test('a photo that fails gives way to its thumbnail, and both are tried again on reconnecting', () => {
  render(<HomePicture photo={photo} variant="full" description="The front" className="h-24" />);
  fireEvent(picture()!, 'error');
  expect(picture()!.props.source.uri).toMatch(/thumb\.jpg$/);
  fireEvent(picture()!, 'error');
  expect(picture()).toBeNull();

  act(announceReconnection);
  expect(picture()!.props.source.uri).toMatch(/full\.jpg$/);
});
