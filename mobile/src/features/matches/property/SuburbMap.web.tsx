/** react-native-maps crashes a browser as it loads. The suburb card around this stands alone there. */
export function SuburbMap(): null {
  return null;
}
