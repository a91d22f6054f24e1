import {StyleSheet, View} from 'react-native';
import {useShallow} from 'zustand/react/shallow';
import {getListeningKeys} from '../../domain/keySettings';
import {formatPercent} from '../../domain/keyStatus';
import {isProgramKey} from '../../domain/panelRules';
import {useFormFactor} from '../../hooks/useFormFactor';
import {useServices} from '../../hooks/useServices';
import {useSettingsStore} from '../../stores/settingsStore';
import {colors, radii, sizes, spacing} from '../../theme';
import Button from '../common/Button';
import ControlLabel from '../common/ControlLabel';
import Icon from '../common/Icon';
import LevelSlider from '../common/LevelSlider';
import {KEY_ICONS} from '../panel/keyIcons';
import KeyMeter from '../panel/KeyMeter';
import ProgramAlert from './ProgramAlert';

const METER_SEGMENT_COUNT = 26;

const ProgramCard = ({panel}) => {
  const {panel: panelService} = useServices();
  const {isCompact} = useFormFactor();
  const programLevel = useSettingsStore(settings => settings.programLevel);
  const heardKeyIds = useSettingsStore(
    useShallow(settings =>
      getListeningKeys(settings, panel)
        .filter(isProgramKey)
        .map(key => key.id),
    ),
  );
  const firstKey = panel.keys.find(key => isProgramKey(key) && key.canListen);

  return (
    <View testID="ifb-program" style={styles.card}>
      <View style={styles.heading}>
        {!isCompact && (
          <Icon name={KEY_ICONS.program} color={colors.secondaryText} />
        )}
        <ControlLabel
          variant={isCompact ? 'heading' : 'title'}
          style={styles.title}>
          Program
        </ControlLabel>
        {firstKey && heardKeyIds.length === 0 ? (
          <Button
            label="Turn on"
            onPress={() => panelService.toggleListening(firstKey.id)}
          />
        ) : (
          <ProgramAlert keyIds={heardKeyIds} />
        )}
      </View>
      <KeyMeter keyIds={heardKeyIds} segmentCount={METER_SEGMENT_COUNT} />
      <View aria-hidden style={styles.levelRow}>
        <ControlLabel variant="detail" color={colors.secondaryText}>
          Program level
        </ControlLabel>
        <ControlLabel variant="detail" color={colors.secondaryText}>
          {formatPercent(programLevel)}
        </ControlLabel>
      </View>
      <LevelSlider
        label="Program level"
        value={programLevel}
        onValueChange={panelService.setProgramLevel}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.lg,
    backgroundColor: colors.tile,
  },
  heading: {
    height: sizes.touchTarget + spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  title: {flex: 1},
  levelRow: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: spacing.md,
  },
});

export default ProgramCard;
