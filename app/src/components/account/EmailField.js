import TextField from '../TextField';

const MAX_EMAIL_LENGTH = 254;

export default function EmailField(props) {
  return (
    <TextField
      label="E-mail"
      icon="mail-outline"
      inputMode="email"
      autoCapitalize="none"
      autoComplete="username"
      autoCorrect={false}
      maxLength={MAX_EMAIL_LENGTH}
      {...props}
    />
  );
}
