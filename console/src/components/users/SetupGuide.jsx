import {NavLink, SimpleGrid, ThemeIcon} from '@mantine/core';
import {mdiCheck} from '@mdi/js';
import {Link} from 'react-router';
import Icon from '../common/Icon';
import Section from '../common/Section';

/** Shown until the show has a channel, a second user and a key. */
const SetupGuide = ({users, channels, onAddUser}) => {
  const steps = [
    {
      label: 'Create channels',
      description: 'Partylines and program feeds',
      isDone: channels.length > 0,
      component: Link,
      to: '/channels',
    },
    {
      label: 'Create accounts',
      description: 'One for each crew member and talent',
      isDone: users.length > 1,
      component: 'button',
      onClick: onAddUser,
    },
    {
      label: 'Assign keys',
      description: 'Who talks and listens where',
      isDone: users.some(user => user.keyCount > 0),
      component: Link,
      to: '/panels',
    },
  ];

  return (
    steps.some(step => !step.isDone) && (
      <Section
        title="Set up your show"
        description="Three steps, then the crew can sign in to the app and talk.">
        <SimpleGrid cols={{base: 1, sm: 3}} spacing={4} p={8}>
          {steps.map(({isDone, description, ...linkProps}, index) => (
            <NavLink
              key={linkProps.label}
              {...linkProps}
              description={isDone ? 'Done' : description}
              bdrs="md"
              px={8}
              leftSection={
                <ThemeIcon
                  size={32}
                  radius="xl"
                  variant="light"
                  fw={600}
                  color={isDone ? 'green' : 'blue'}>
                  {isDone ? <Icon path={mdiCheck} /> : index + 1}
                </ThemeIcon>
              }
            />
          ))}
        </SimpleGrid>
      </Section>
    )
  );
};

export default SetupGuide;
