import {NumberInput, Text} from '@mantine/core';

// Subtraction from zero avoids the negative zero that unary minus returns for 0.
const negateInput = value =>
  value === null || value === '' ? null : 0 - value;

/**
 * Edits a `duckDb` value, which is null while the field is empty. The minus sign is fixed, so
 * typing "15" or "-15" gives -15, also on a keypad that has no minus key.
 */
const DuckDepthInput = ({value, onChange, ...inputProps}) => (
  <NumberInput
    label="Duck depth"
    allowNegative={false}
    allowedDecimalSeparators={['.', ',']}
    decimalScale={1}
    prefix="−"
    rightSection={<Text size="sm">dB</Text>}
    rightSectionWidth={44}
    rightSectionPointerEvents="none"
    value={negateInput(value) ?? ''}
    onChange={magnitude => onChange(negateInput(magnitude))}
    {...inputProps}
  />
);

export default DuckDepthInput;
