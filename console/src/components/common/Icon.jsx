/** Draws a Material Design icon; `path` is an export of `@mdi/js`. */
const Icon = ({path, size = 20, color = 'currentColor'}) => (
  <svg
    aria-hidden
    viewBox="0 0 24 24"
    width={size}
    height={size}
    style={{flexShrink: 0}}>
    <path d={path} fill={color} />
  </svg>
);

export default Icon;
