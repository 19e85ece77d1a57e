import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Find } from '../../services/apiTypes';
import { radius } from '../../theme/themes';
import { DetailFooter } from './DetailFooter';
import { DetailTopBar, TOP_BAR_HEIGHT } from './DetailTopBar';
import { FindActionsSheet } from './FindActionsSheet';
import { FindHero, useHeroHeight } from './FindHero';
import { FindNotes } from './FindNotes';
import { FindSummary } from './FindSummary';
import { LocationCard } from './LocationCard';
import { SavedSubstitutes } from './SavedSubstitutes';
import { SupplierFinds } from './SupplierFinds';
import { UnsentFindBanner } from './UnsentFindBanner';
import { useVisitActions } from './useVisitActions';
import { VisitSheet } from './VisitSheet';
import { VisitsSection } from './VisitsSection';

const SCROLL_EVENT_INTERVAL_MS = 32;

export function FindDetail({ find }: { find: Find }): ReactElement {
  const visitActions = useVisitActions(find);
  const { editedVisit } = visitActions;
  const [areActionsOpen, setAreActionsOpen] = useState(false);
  const [isPastHero, setIsPastHero] = useState(false);
  const { top } = useSafeAreaInsets();
  const heroEndOffset = useHeroHeight(find) - radius.sheet - top - TOP_BAR_HEIGHT;

  return (
    <View className="flex-1 bg-background">
      <DetailTopBar
        isOverPhoto={find.media.some(item => item.kind === 'photo')}
        title={find.ingredient}
        isOpaque={isPastHero}
        onOpenActions={() => setAreActionsOpen(true)}
      />
      <ScrollView
        testID="find-detail"
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        onScroll={({ nativeEvent }) => setIsPastHero(nativeEvent.contentOffset.y > heroEndOffset)}
      >
        <FindHero find={find} />
        <View
          className="gap-4 rounded-t-sheet bg-background px-5 pb-6 pt-[22px]"
          style={{ marginTop: -radius.sheet }}
        >
          <FindSummary find={find} />
          <UnsentFindBanner findId={find.id} />
          <FindNotes find={find} />
          <SavedSubstitutes findId={find.id} />
          <LocationCard find={find} />
          <VisitsSection visits={find.visits} actions={visitActions} />
          <SupplierFinds find={find} />
        </View>
      </ScrollView>
      <DetailFooter findId={find.id} actions={visitActions} />
      <FindActionsSheet
        find={find}
        isOpen={areActionsOpen}
        onClose={() => setAreActionsOpen(false)}
      />
      {editedVisit && (
        <VisitSheet
          key={editedVisit.visitDate}
          visit={editedVisit}
          shouldFocusNote={visitActions.isAddingNote}
          onDone={visitActions.stopEditing}
        />
      )}
    </View>
  );
}
