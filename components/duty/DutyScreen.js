import { t } from '../../includes/locales/Translate';
import StorageNotices from '../roster/StorageNotices';
import LinkRow from '../ui/LinkRow';
import Page from '../ui/Page';
import Panel from '../ui/Panel';
import Clocks from './Clocks';
import ShiftPanel from './ShiftPanel';

const TOOL_ICONS = { Holdover: 'snowflake', Ctac: 'thermometer-low', News: 'newspaper-variant-outline' };

export default function DutyScreen({ navigation }) {
  return (
    <Page>
      <Panel>
        <Clocks />
      </Panel>
      <StorageNotices />
      <ShiftPanel />
      <Panel title={t('tool.title')}>
        {Object.entries(TOOL_ICONS).map(([name, icon]) => (
          <LinkRow
            key={name}
            icon={icon}
            title={t(`screen.${name}`)}
            text={t(`tool.${name}`)}
            onPress={() => navigation.navigate(name)}
          />
        ))}
      </Panel>
    </Page>
  );
}
