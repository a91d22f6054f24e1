import {CopyButton, TextInput} from '@mantine/core';
import {mdiCheck, mdiContentCopy} from '@mdi/js';
import IconButton from './IconButton';

const CopyField = ({label, description, value}) => (
  <TextInput
    readOnly
    label={label}
    description={description}
    value={value}
    onFocus={event => event.target.select()}
    styles={{
      input: {
        fontFamily: 'var(--mantine-font-family-monospace)',
        fontSize: 'var(--mantine-font-size-sm)',
        textOverflow: 'ellipsis',
      },
    }}
    rightSection={
      <CopyButton value={value}>
        {({copied, copy}) => (
          <IconButton
            icon={copied ? mdiCheck : mdiContentCopy}
            color={copied ? 'green' : 'gray'}
            label={copied ? 'Copied' : `Copy ${label.toLowerCase()}`}
            onClick={copy}
          />
        )}
      </CopyButton>
    }
  />
);

export default CopyField;
