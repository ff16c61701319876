import type { ComponentProps, CSSProperties, ReactNode } from 'react';
import type { BareButtonProps, BareTextProps, BoxProps } from './elementProps';

// Plain HTML, styled in global.css. Through react-native-web, each would be up to six components and a dozen hooks.

export function Box({ className = '', testID, accessible, ...rest }: BoxProps): ReactNode {
  return <div className={`box ${className}`} data-testid={testID} {...(rest as ComponentProps<'div'>)} />;
}

export function BareText({
  className = '',
  style,
  numberOfLines,
  selectable,
  allowFontScaling,
  maxFontSizeMultiplier,
  ...rest
}: BareTextProps): ReactNode {
  const fit = numberOfLines === undefined ? '' : numberOfLines === 1 ? 'one-line' : 'few-lines';
  return (
    <span
      dir="auto"
      className={`words ${fit} ${selectable === false ? 'select-none' : ''} ${className}`}
      style={(fit === 'few-lines' ? { ...style, WebkitLineClamp: numberOfLines } : style) as CSSProperties}
      {...(rest as ComponentProps<'span'>)}
    />
  );
}

export function BareButton({ className = '', onPress, onPressIn, keepsCursor, ...rest }: BareButtonProps): ReactNode {
  return (
    <button
      type="button"
      className={`box [touch-action:manipulation] ${className}`}
      onPointerDown={onPressIn}
      onMouseDown={keepsCursor ? (event) => event.preventDefault() : undefined}
      onClick={() => onPress()}
      {...(rest as ComponentProps<'button'>)}
    />
  );
}
