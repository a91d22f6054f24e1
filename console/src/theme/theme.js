import {createTheme} from '@mantine/core';

// Shade 3 is for text, 5 is the app's accent, 6 fills a control and 9 tints a surface. White text
// on shade 6 of blue and red, and shade 3 on any surface, have a contrast of at least 4.5.
// prettier-ignore
const accentColors = {
  blue: ['#eff6ff', '#dbeafe', '#bfdbfe', '#93c5fd', '#60a5fa', '#3b82f6', '#2563eb', '#1d4ed8', '#263d66', '#1e2f4d'],
  green: ['#e8f5e9', '#c8e6c9', '#a5d6a7', '#7ee787', '#66bb6a', '#4caf50', '#4caf50', '#388e3c', '#295229', '#1f3d1f'],
  red: ['#fff0f1', '#ffd9dc', '#ffb3ba', '#ff8a94', '#f0616f', '#dc3545', '#dc3545', '#bb2d3b', '#571f25', '#3f181c'],
  yellow: ['#fff8e1', '#ffecb3', '#ffe082', '#ffc107', '#ffc107', '#ffc107', '#ffc107', '#e0a800', '#4d3b00', '#382b00'],
};

// prettier-ignore
const neutralColors = ['#ffffff', '#d6d6d6', '#b0b0b0', '#969696', '#444444', '#363636', '#2b2b2b', '#1a1a1a', '#111111', '#000000'];

const mediumSize = {defaultProps: {size: 'md'}};
const searchableSelect = {
  defaultProps: {
    size: 'md',
    searchable: true,
    checkIconPosition: 'right',
    nothingFoundMessage: 'Nothing found',
  },
};

export const theme = createTheme({
  fontFamily: "'Inter Variable', system-ui, sans-serif",
  headings: {
    sizes: {
      h1: {fontSize: '1.5rem'},
      h2: {fontSize: '1.125rem', fontWeight: '600'},
    },
  },
  colors: {...accentColors, dark: neutralColors},
  primaryShade: 6,
  defaultRadius: 'md',
  radius: {md: '0.625rem', lg: '0.875rem'},
  cursorType: 'pointer',
  respectReducedMotion: true,
  components: {
    ActionIcon: {defaultProps: {size: 44, variant: 'subtle', color: 'gray'}},
    Badge: {
      defaultProps: {
        variant: 'light',
        size: 'lg',
        tt: 'none',
        fz: 'xs',
        fw: 600,
        px: 8,
      },
    },
    Button: {defaultProps: {size: 'md', fz: 'sm'}},
    InputWrapper: {
      defaultProps: {
        size: 'md',
        inputWrapperOrder: ['label', 'input', 'error', 'description'],
      },
    },
    Menu: {defaultProps: {position: 'bottom-end', width: 232, shadow: 'md'}},
    Modal: {
      defaultProps: {
        radius: 'lg',
        padding: 'lg',
        size: 480,
        xOffset: 8,
        overlayProps: {backgroundOpacity: 0.7},
        closeButtonProps: {'aria-label': 'Close', size: 44, iconSize: 22},
      },
    },
    MultiSelect: searchableSelect,
    NumberInput: mediumSize,
    Paper: {defaultProps: {radius: 'lg', withBorder: true}},
    PasswordInput: mediumSize,
    SegmentedControl: {defaultProps: {withItemsBorders: false}},
    Select: searchableSelect,
    Switch: {defaultProps: {size: 'md', withThumbIndicator: false}},
    Table: {
      defaultProps: {
        layout: 'fixed',
        horizontalSpacing: 'md',
        verticalSpacing: 'xs',
        borderColor: 'dark.5',
      },
    },
    TextInput: mediumSize,
  },
});

const createTintVariables = ([name, shades]) => [
  [`--mantine-color-${name}-text`, shades[3]],
  [`--mantine-color-${name}-light-color`, shades[3]],
  [`--mantine-color-${name}-light-hover`, shades[8]],
  [`--mantine-color-${name}-light`, shades[9]],
];

export const resolveCssVariables = () => ({
  variables: {
    '--cuedial-color-tile': '#222222',
    '--cuedial-touch-size': '44px',
  },
  light: {},
  dark: {
    ...Object.fromEntries(
      Object.entries(accentColors).flatMap(createTintVariables),
    ),
    '--mantine-color-error': accentColors.red[3],
    '--mantine-color-gray-light': neutralColors[6],
    '--mantine-color-gray-light-hover': neutralColors[5],
    '--mantine-color-gray-light-color': neutralColors[1],
  },
});
