import { ROLE_LABELS } from '@roadtill/core';
import { Avatar, CountBadge, joinDetails, ListCard, ListRow, Screen, Section } from '../../components/index.js';
import { describeEntry, listMoreGroups } from '../../navigation/menu.js';
import { useMenu, useMenuCounts } from '../../navigation/useMenu.js';
import { useUser } from '../../store/index.js';

export function MoreScreen({ navigation }) {
  const user = useUser();

  const menu = useMenu();
  const counts = useMenuCounts();

  return (
    <Screen>
      <ListCard>
        <ListRow
          leading={<Avatar name={user.displayName} size={48} />}
          title={user.displayName}
          subtitle={joinDetails('Profile', ROLE_LABELS[user.role])}
          onPress={() => navigation.navigate('Profile')}
        />
      </ListCard>
      {listMoreGroups(menu).map(({ title, entries }) => (
        <Section key={title} title={title}>
          <ListCard>
            {entries.map((entry) => (
              <ListRow
                key={entry.name}
                label={describeEntry(entry, counts[entry.name])}
                icon={entry.icon}
                title={entry.label}
                status={<CountBadge count={counts[entry.name]} />}
                hasChevron
                onPress={() => navigation.navigate(entry.name)}
              />
            ))}
          </ListCard>
        </Section>
      ))}
    </Screen>
  );
}
