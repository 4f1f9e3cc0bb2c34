import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWorkplaces } from '../../api/workplaces.js';
import { describeDistance } from '../../components/clock/describePlace.js';
import WorkplaceSheet from '../../components/clock/WorkplaceSheet.js';
import Banner from '../../components/ui/Banner.js';
import Card from '../../components/ui/Card.js';
import EmptyState from '../../components/ui/EmptyState.js';
import IconButton from '../../components/ui/IconButton.js';
import ListRow from '../../components/ui/ListRow.js';
import PagedList from '../../components/ui/PagedList.js';
import Screen from '../../components/ui/Screen.js';
import { useFormat } from '../../hooks/useFormat.js';

export default function WorkplacesScreen() {
  const { t } = useTranslation('clock');
  const format = useFormat();
  const workplaces = useWorkplaces();
  const [edited, setEdited] = useState(null);
  const add = () => setEdited({});
  return (
    <Screen
      title={t('workplaces.title')}
      scroll={false}
      actions={<IconButton icon="add" label={t('workplaces.new')} onPress={add} />}
    >
      <PagedList
        query={workplaces}
        header={workplaces.data?.length ? <Banner message={t('workplaces.about')} /> : null}
        empty={
          <EmptyState
            icon="location-outline"
            title={t('workplaces.empty')}
            message={t('workplaces.about')}
            action={{ label: t('workplaces.add'), icon: 'add', onPress: add }}
          />
        }
        renderItem={(workplace) => (
          <Card flush>
            <ListRow
              icon="location-outline"
              title={workplace.name}
              detail={t('workplaces.within', {
                distance: describeDistance(workplace.radius, { t, format }),
              })}
              onPress={() => setEdited(workplace)}
            />
          </Card>
        )}
      />
      {edited && <WorkplaceSheet workplace={edited} onClose={() => setEdited(null)} />}
    </Screen>
  );
}
