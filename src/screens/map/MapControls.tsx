import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { FloatingPill } from '../../components/FloatingPill';
import { IconButton } from '../../components/IconButton';
import { MapOverlay } from '../../components/MapOverlay';
import { useToastClearance } from '../../components/Toast';
import { useBottomClearance } from '../../hooks/useBottomClearance';
import { useOpenEditor } from '../../hooks/useOpenEditor';
import { STREET_ZOOM } from './camera';
import { DraftsPill } from './DraftsPill';
import { EmptyMapCard } from './EmptyMapCard';
import { describeSheetFilter, EMPTY_FILTER, resetSheetFilter } from './findFilter';
import { FindsHerePill } from './FindsHerePill';
import { LocateButton } from './LocateButton';
import { PreviewCard } from './PreviewCard';
import { SyncBanner } from './SyncBanner';
import { useIsCompact } from './useIsCompact';
import type { MapScreenState } from './useMapScreen';

interface MapControlsProps {
  map: MapScreenState;
  onFindPress: (findId: string) => void;
}

/** Everything that floats over the map between the search bar and the tab bar. */
export function MapControls({ map, onFindPress }: MapControlsProps): ReactElement {
  const { openNewFind } = useOpenEditor();
  const paddingBottom = Math.max(useBottomClearance(), useToastClearance());
  const { filter, visible, selectedFind } = map;
  const filterSummary = describeSheetFilter(filter);
  const isCompact = useIsCompact();
  const isEmpty = map.isEmpty && !selectedFind;
  const showsMapButtons = !isEmpty && !(isCompact && selectedFind);

  return (
    <MapOverlay className="flex-1 gap-2.5 px-4" style={{ paddingBottom }}>
      <SyncBanner />
      {!selectedFind && (
        <MapOverlay className="flex-row gap-2">
          {filterSummary && !isEmpty ? (
            <FloatingPill
              icon={X}
              label={filterSummary}
              accessibilityLabel={`Reset filter: ${filterSummary}`}
              onPress={() => map.changeFilter(resetSheetFilter(filter))}
            />
          ) : null}
          <DraftsPill />
        </MapOverlay>
      )}
      <MapOverlay className="flex-1 justify-center">
        {isEmpty && (
          <EmptyMapCard
            isFiltered={map.hasFinds}
            onLogFind={openNewFind}
            onClearFilter={() => map.changeFilter(EMPTY_FILTER)}
          />
        )}
      </MapOverlay>
      <MapOverlay className="gap-4 pb-3">
        <MapOverlay className="flex-row items-end justify-between gap-3">
          <MapOverlay className="shrink flex-row">
            {visible && map.matchingCount > 0 && showsMapButtons && (
              <FindsHerePill
                visibleCount={visible.finds.length}
                onOpenList={() => map.setListedFinds(visible.finds)}
                onShowNearest={map.showNearestFind}
              />
            )}
          </MapOverlay>
          <MapOverlay className="items-center gap-3">
            {showsMapButtons && (
              <LocateButton onLocated={position => map.showPosition(position, STREET_ZOOM)} />
            )}
            <IconButton icon={Plus} label="New find" variant="accent" onPress={openNewFind} />
          </MapOverlay>
        </MapOverlay>
        {selectedFind && (
          <PreviewCard key={selectedFind.id} find={selectedFind} onPress={onFindPress} />
        )}
      </MapOverlay>
    </MapOverlay>
  );
}
