import {DragDropContext, Draggable, Droppable} from '@hello-pangea/dnd';
import {Box} from '@mantine/core';
import {
  mdiArrowDown,
  mdiArrowUp,
  mdiDeleteOutline,
  mdiPencilOutline,
} from '@mdi/js';
import {useQuery} from '@tanstack/react-query';
import {moveKey} from '../../domain/panelDraft';
import {useTargetNames} from '../../hooks/useTargetNames';
import {usersQuery} from '../../services/queries';
import KeyRow from './KeyRow';

const KeyList = ({keys, onEdit, onChange}) => {
  const nameById = useTargetNames();
  const {data: users} = useQuery(usersQuery);
  const talentIds = new Set(
    users.filter(user => user.role === 'talent').map(user => user.id),
  );

  const handleDragEnd = ({draggableId, destination}) => {
    // Another administrator's change can move or remove the key during the drag.
    const index = keys.findIndex(key => key.id === draggableId);
    if (destination && index !== -1) {
      onChange(moveKey(keys, index, destination.index));
    }
  };

  const listMenuItems = (key, index) => [
    {label: 'Edit key', icon: mdiPencilOutline, onClick: () => onEdit(key)},
    index > 0 && {
      label: 'Move up',
      icon: mdiArrowUp,
      onClick: () => onChange(moveKey(keys, index, index - 1)),
    },
    index < keys.length - 1 && {
      label: 'Move down',
      icon: mdiArrowDown,
      onClick: () => onChange(moveKey(keys, index, index + 1)),
    },
    {
      label: 'Remove key',
      icon: mdiDeleteOutline,
      color: 'red',
      onClick: () => onChange(keys.toSpliced(index, 1)),
    },
  ];

  return (
    <DragDropContext onDragEnd={handleDragEnd}>
      <Droppable droppableId="keys">
        {droppable => (
          <Box
            component="ol"
            aria-label="Keys"
            m={0}
            p={8}
            pb={2}
            ref={droppable.innerRef}
            {...droppable.droppableProps}>
            {keys.map((key, index) => (
              <Draggable key={key.id} draggableId={key.id} index={index}>
                {(draggable, {isDragging}) => (
                  <KeyRow
                    panelKey={key}
                    index={index}
                    isIfb={talentIds.has(key.targetUserId)}
                    nameById={nameById}
                    menuItems={listMenuItems(key, index)}
                    draggable={draggable}
                    isDragging={isDragging}
                    onEdit={() => onEdit(key)}
                  />
                )}
              </Draggable>
            ))}
            {droppable.placeholder}
          </Box>
        )}
      </Droppable>
    </DragDropContext>
  );
};

export default KeyList;
