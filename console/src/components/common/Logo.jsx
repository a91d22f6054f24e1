import logoUrl from '../../assets/logo.svg';

const Logo = ({size}) => (
  <img src={logoUrl} alt="" width={size} height={size} />
);

export default Logo;
