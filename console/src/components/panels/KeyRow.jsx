import {Badge, UnstyledButton} from '@mantine/core';
import {
  mdiDragVertical,
  mdiEarHearing,
  mdiHeadphones,
  mdiMicrophone,
} from '@mdi/js';
import {listTargetIds} from '../../domain/keys';
import {formatNames} from '../../domain/text';
import {KEY_TYPES, TALK_MODES} from '../../domain/vocabulary';
import Icon from '../common/Icon';
import ItemSummary from '../common/ItemSummary';
import RowMenu from '../common/RowMenu';
import classes from './KeyRow.module.css';

const KeyRow = ({
  panelKey,
  index,
  isIfb,
  nameById,
  menuItems,
  draggable,
  isDragging,
  onEdit,
}) => {
  const {label, canTalk, canListen, talkMode} = panelKey;
  const type = isIfb
    ? {icon: mdiEarHearing, label: 'IFB'}
    : KEY_TYPES[panelKey.type];
  const targetNames = listTargetIds(panelKey).map(
    id => nameById.get(id) ?? '(deleted)',
  );

  return (
    <li
      className={classes.row}
      data-dragging={isDragging}
      ref={draggable.innerRef}
      {...draggable.draggableProps}>
      <div
        className={classes.handle}
        aria-label={`Reorder ${label}`}
        {...draggable.dragHandleProps}>
        <Icon path={mdiDragVertical} />
        {index + 1}
      </div>
      <UnstyledButton className={classes.summary} onClick={onEdit}>
        <ItemSummary
          leading={<Icon path={type.icon} size={22} />}
          name={label}
          detail={`${type.label} · ${formatNames(targetNames)}`}
        />
        <div className={classes.permissions}>
          {canTalk && (
            <Badge leftSection={<Icon path={mdiMicrophone} size={14} />}>
              {TALK_MODES[talkMode].summary}
            </Badge>
          )}
          {canListen && (
            <Badge
              color="green"
              className={classes.listenBadge}
              leftSection={<Icon path={mdiHeadphones} size={14} />}>
              Listen
            </Badge>
          )}
          {!canTalk && !canListen && <Badge color="gray">No audio</Badge>}
        </div>
      </UnstyledButton>
      <RowMenu name={label} items={menuItems} />
    </li>
  );
};

export default KeyRow;
