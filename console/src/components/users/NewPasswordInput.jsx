import {LIMITS} from '@cuedial/protocol';
import {PasswordInput} from '@mantine/core';

const NewPasswordInput = props => (
  <PasswordInput
    autoComplete="new-password"
    placeholder={`At least ${LIMITS.minPasswordLength} characters`}
    {...props}
  />
);

export default NewPasswordInput;
