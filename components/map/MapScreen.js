import { useEffect } from 'react';
import { t } from '../../includes/locales/Translate';
import { dutyName } from '../../includes/locales/Wording';
import { nextFlight } from '../../includes/roster/Chains';
import { findByRef } from '../../includes/roster/DutyRefs';
import { useCrew } from '../../includes/state/EngineContext';
import DutyTimes from '../roster/DutyTimes';
import NoDuties from '../roster/NoDuties';
import Heading from '../ui/Heading';
import Page from '../ui/Page';
import { CENTRED } from '../ui/Tokens';
import RouteMap from './RouteMap';

export default function MapScreen({ navigation, route }) {
  const dutyRef = route.params?.dutyRef;
  const flight = useCrew(
    ({ plan, now }) => (dutyRef && findByRef(dutyRef, plan.duties)) ?? nextFlight(plan.duties, now)
  );

  // The tab itself always means the next flight.
  useEffect(() => {
    if (dutyRef) return navigation.addListener('blur', () => navigation.setParams({ dutyRef: undefined }));
  }, [navigation, dutyRef]);

  return (
    <Page>
      {flight ? (
        <>
          <Heading variant="headlineSmall" style={CENTRED}>
            {dutyName(flight)}
          </Heading>
          <RouteMap route={flight.route} />
          <DutyTimes duty={flight} />
        </>
      ) : (
        <NoDuties title={t('map.noFlight')} />
      )}
    </Page>
  );
}
