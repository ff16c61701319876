export { ChoiceField, TickField } from './ChoiceField';
export { DateField } from './DateField';
export { FieldFrame, FieldNote, type FieldProps } from './FieldFrame';
export { SubmitButton } from './SubmitButton';
export { TextBox } from './TextBox';
export { AmountField, EMAIL_INPUT, NEW_PASSWORD_INPUT, PASSWORD_INPUT, TextField } from './TextField';
export { useAskBeforeLeaving } from './useAskBeforeLeaving';
export { useSchemaForm, useSubmission, type Submission } from './useSchemaForm';
