import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

/**
 * Returns a function that builds one registered style per distinct list of arguments, which must
 * come from a small set. In a browser such a style is a class, and costs far less than an inline one.
 */
export function createStaticStyle<
  Arguments extends (string | number | boolean | undefined)[],
  Style extends ViewStyle | TextStyle,
>(buildStyle: (...styleArguments: Arguments) => Style): (...styleArguments: Arguments) => Style {
  const stylesByKey = new Map<string, Style>();
  return (...styleArguments) => {
    const key = styleArguments.join();
    const style =
      stylesByKey.get(key) ?? StyleSheet.create({ style: buildStyle(...styleArguments) }).style;
    stylesByKey.set(key, style);
    return style;
  };
}
