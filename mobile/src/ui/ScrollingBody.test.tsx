import { fireEvent, render, screen } from '@testing-library/react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { ScrollingBody } from './ScrollingBody';
import { Text } from './Text';

test('the caret stays clear of a footer that an error has made taller', () => {
  render(
    <ScrollingBody footer={<Text>Save</Text>} homeBar={34} clearance={48} paddingBottom={0}>
      {null}
    </ScrollingBody>,
  );
  fireEvent(screen.getByText('Save'), 'layout', { nativeEvent: { layout: { height: 234 } } });
  expect(screen.UNSAFE_getByType(KeyboardAwareScrollView).props.bottomOffset).toBe(248);
});
