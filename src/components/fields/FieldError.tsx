import AppText, { type AppTextProps } from '../display/AppText';

/** A validation message, which screen readers announce when it appears. */
export default function FieldError(
  textProps: Pick<AppTextProps, 'align' | 'children'>,
) {
  return (
    <AppText
      {...textProps}
      role="alert"
      aria-live="polite"
      variant="secondary"
      color="error"
    />
  );
}
