/** Screen sizes in points. */
export const SCREEN_SIZES = {
  smallPhone: {label: 'Small phone', width: 320, height: 568},
  phone: {label: 'Phone', width: 390, height: 800},
  landscapePhone: {label: 'Wide phone', width: 800, height: 390},
  tablet: {label: 'Tablet', width: 820, height: 1180},
  landscapeTablet: {label: 'Wide tablet', width: 1180, height: 820},
};
