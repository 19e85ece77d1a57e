import { type ReactElement, type ReactNode, useRef } from 'react';
import { Screen, type ScreenScrollView } from '../../components/Screen';
import type { SubstituteResult } from '../../services/apiTypes';
import { AvailabilityBanner } from './AvailabilityBanner';
import { RecentResults } from './RecentResults';
import { RequestCard } from './RequestCard';
import { RequestOutcome } from './RequestOutcome';
import type { RequestAvailability } from './useRequestAvailability';
import type { SubstituteRequest } from './useSubstituteRequest';

interface SubstitutesLayoutProps {
  request: SubstituteRequest;
  availability: RequestAvailability;
  recentResults: SubstituteResult[];
  header?: ReactNode;
  /** Scrolls with the content. */
  title?: ReactNode;
  footer?: ReactNode;
  children?: ReactNode;
}

/** The form, its outcome and earlier results, shared by the tab and the screen of a find. */
export function SubstitutesLayout({
  request,
  availability,
  recentResults,
  header,
  title,
  footer,
  children,
}: SubstitutesLayoutProps): ReactElement {
  const scrollRef = useRef<ScreenScrollView>(null);

  const showEarlierResult = (earlierResult: SubstituteResult): void => {
    request.showEarlierResult(earlierResult);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  };

  return (
    <Screen header={header} footer={footer} scrollRef={scrollRef}>
      {title}
      <AvailabilityBanner availability={availability} />
      <RequestCard request={request} availability={availability} />
      <RequestOutcome request={request} isAvailable={availability.status === 'available'} />
      <RecentResults
        results={recentResults.filter(({ id }) => id !== request.result?.id)}
        onSelect={showEarlierResult}
      />
      {children}
      {request.consentSheet}
    </Screen>
  );
}
