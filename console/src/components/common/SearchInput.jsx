import {Input, TextInput} from '@mantine/core';
import {mdiMagnify} from '@mdi/js';
import Icon from './Icon';

const SearchInput = ({label, value, onChange, ...inputProps}) => (
  <TextInput
    role="searchbox"
    inputMode="search"
    aria-label={label}
    placeholder={label}
    leftSection={<Icon path={mdiMagnify} />}
    rightSection={
      value !== '' && (
        <Input.ClearButton aria-label="Clear" onClick={() => onChange('')} />
      )
    }
    value={value}
    onChange={event => onChange(event.target.value)}
    {...inputProps}
  />
);

export default SearchInput;
