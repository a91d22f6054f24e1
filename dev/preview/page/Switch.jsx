import Icon from './Icon';

const Switch = ({label, icon, isOn, onChange}) => (
  <label className="switch">
    <Icon path={icon} />
    <span>{label}</span>
    <input
      type="checkbox"
      role="switch"
      checked={isOn}
      onChange={event => onChange(event.target.checked)}
    />
  </label>
);

export default Switch;
