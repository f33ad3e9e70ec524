import { t } from '../../includes/locales/Translate';
import { warningsFor } from '../../includes/roster/Warnings';
import Cluster from '../ui/Cluster';
import Tag from '../ui/Tag';

export default function DutyWarnings({ duty, justify }) {
  const warnings = warningsFor(duty);
  if (warnings.length === 0) return null;

  return (
    <Cluster justify={justify}>
      {warnings.map(warning => (
        <Tag key={warning} tone="caution" icon="alert-outline">
          {t(`warning.${warning}`)}
        </Tag>
      ))}
    </Cluster>
  );
}
