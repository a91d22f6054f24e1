/** `options` are `{value, label, description?}`. */
const OptionGroup = ({label, options, value, onChange}) => (
  <fieldset>
    <legend>{label}</legend>
    <div className="options">
      {options.map(option => (
        <button
          key={option.label}
          className="button"
          aria-pressed={option.value === value}
          title={option.description}
          onClick={() => onChange(option.value)}>
          {option.label}
        </button>
      ))}
    </div>
  </fieldset>
);

export default OptionGroup;
