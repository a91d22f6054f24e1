import {Input, SegmentedControl} from '@mantine/core';
import {listOptions} from '../../domain/vocabulary';

/** `definitions` maps each value to `{label, description}`; the selected one is described. */
const ChoiceField = ({label, definitions, value, error, onChange}) => (
  <Input.Wrapper
    label={label}
    labelElement="div"
    description={definitions[value].description}
    error={error}>
    <SegmentedControl
      fullWidth
      aria-label={label}
      data={listOptions(definitions)}
      value={value}
      onChange={onChange}
    />
  </Input.Wrapper>
);

export default ChoiceField;
