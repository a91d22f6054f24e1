import {useCallback, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {getKeyTraits} from '../../domain/keyStatus';
import {splitIntoPages} from '../../domain/panelLayout';
import {useFormFactor} from '../../hooks/useFormFactor';
import {useKeyDisplay} from '../../hooks/useKeyDisplay';
import {useKeyReveal} from '../../hooks/useKeyReveal';
import {useServices} from '../../hooks/useServices';
import {spacing} from '../../theme';
import ReplyBar from '../panel/ReplyBar';
import DialArea from './DialArea';
import PageSelector from './PageSelector';
import SelectedKeyVolume from './SelectedKeyVolume';

const PHONE_PAGE_SIZE = 4;
const TABLET_PAGE_SIZE = 6;

const DialLayout = ({panel, keys, toolbar}) => {
  const {talk} = useServices();
  const {isLandscape, isTablet, isCompact} = useFormFactor();
  const [requestedPageIndex, setRequestedPageIndex] = useState(0);
  const [selectedKeyId, setSelectedKeyId] = useState(null);

  const pageSize = isTablet ? TABLET_PAGE_SIZE : PHONE_PAGE_SIZE;
  const pages = useMemo(() => splitIntoPages(keys, pageSize), [keys, pageSize]);
  const pageIndex = Math.min(requestedPageIndex, pages.length - 1);
  const adjustableKeys = pages[pageIndex].filter(
    key => getKeyTraits(key, panel).hasListenControls,
  );
  const selectedKey =
    adjustableKeys.find(key => key.id === selectedKeyId) ?? adjustableKeys[0];

  useKeyDisplay(keyId => pages[pageIndex].some(key => key.id === keyId));
  useKeyReveal(
    keys,
    useCallback(
      keyIndex => {
        setRequestedPageIndex(Math.floor(keyIndex / pageSize));
        setSelectedKeyId(keys[keyIndex].id);
      },
      [keys, pageSize],
    ),
  );

  const selectPage = index => {
    if (index !== pageIndex) {
      talk.releaseHolds();
      setRequestedPageIndex(index);
    }
  };

  return (
    <View style={[styles.layout, isLandscape && styles.row]}>
      {!isLandscape && toolbar}
      <DialArea
        panel={panel}
        keys={pages[pageIndex]}
        segmentCount={pageSize}
        selectedKeyId={selectedKey?.id}
        onSelectKey={setSelectedKeyId}
      />
      <View style={[styles.controls, isLandscape && styles.sideColumn]}>
        {isLandscape && toolbar}
        <PageSelector
          pages={pages}
          pageIndex={pageIndex}
          isVertical={isLandscape && !isCompact}
          onSelect={selectPage}
        />
        <ReplyBar>
          {selectedKey && (
            <SelectedKeyVolume
              key={selectedKey.id}
              panelKey={selectedKey}
              panel={panel}
            />
          )}
        </ReplyBar>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  layout: {flex: 1, gap: spacing.xs},
  row: {flexDirection: 'row', gap: spacing.sm},
  controls: {gap: spacing.sm},
  sideColumn: {width: '48%', maxWidth: 380, justifyContent: 'space-between'},
});

export default DialLayout;
