import { LIMITS } from '@janitorial/domain';
import { Children, cloneElement, type ReactElement, type ReactNode } from 'react';
import type { TextInputProps, ViewProps } from 'react-native';
import OtpInput from 'react-native-otp-textinput';
import { usePalette } from '@/contexts/AppearanceContext';
import { useWording } from '@/contexts/WordingContext';

// The library gives all its cells the same props, so a label for each needs its `render`.
class DigitCells extends OtpInput {
  private typeInto(index: number, typed: string): void {
    const digits = typed.replace(/\D/g, '');
    if (digits.length >= LIMITS.codeDigits) this.setValue(digits.slice(-LIMITS.codeDigits), true);
    else this.onTextChange(digits.slice(-1), index);
  }

  override render(): React.JSX.Element {
    const row = super.render() as ReactElement<ViewProps>;
    const cells = Children.toArray(row.props.children) as ReactElement<TextInputProps>[];
    return cloneElement(
      row,
      {},
      cells.map((cell, index) =>
        cloneElement(cell, {
          'aria-label': `${this.props['aria-label']} ${index + 1}`,
          // Room for a pasted code, also with spaces or words around it.
          maxLength: undefined,
          onChangeText: (typed) => this.typeInto(index, typed),
          // The library's own handler moves on at any key, Ctrl before a paste included.
          onKeyPress: (event) => {
            if (
              event.nativeEvent.key === 'Backspace' &&
              this.state.otpText[index - 1] !== undefined
            )
              this.onKeyPress(event, index);
          },
        }),
      ),
    );
  }
}

/** Six cells that take a typed or pasted code, and hand it over on the last digit. */
export function CodeCells({ onComplete }: { onComplete(code: string): void }): ReactNode {
  const { t } = useWording();
  const palette = usePalette();
  const cell = {
    flex: 1,
    width: 0,
    height: 56,
    margin: 0,
    padding: 0,
    borderWidth: 2,
    borderBottomWidth: 2,
    borderRadius: 12,
    backgroundColor: palette.card,
    color: palette.ink,
    outlineColor: palette.primary,
    fontFamily: 'Inter_600SemiBold',
    fontWeight: 'normal',
  };
  return (
    <DigitCells
      autoFocus
      selectTextOnFocus
      aria-label={t('signIn.digit')}
      autoComplete="one-time-code"
      keyboardType="number-pad"
      maxFontSizeMultiplier={1.5}
      inputCount={LIMITS.codeDigits}
      tintColor={palette.primary}
      offTintColor={palette.line}
      containerStyle={{ gap: 6 }}
      textInputStyle={cell}
      handleTextChange={(code) => code.length === LIMITS.codeDigits && onComplete(code)}
    />
  );
}
