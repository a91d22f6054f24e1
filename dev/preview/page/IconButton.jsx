import Icon from './Icon';

const IconButton = ({label, icon, onClick}) => (
  <button
    className="button icon-button"
    aria-label={label}
    title={label}
    onClick={onClick}>
    <Icon path={icon} />
  </button>
);

export default IconButton;
