import { ROLE_LABELS } from '@roadtill/core';
import { Avatar, CountBadge, joinDetails, ListCard, ListRow, Screen, Section } from '../../components/index.js';
import { describeEntry, listMoreGroups } from '../../navigation/menu.js';
import { useMenu, useMenuCounts } from '../../navigation/useMenu.js';
import { useCompany, useUser } from '../../store/index.js';

export function MoreScreen({ navigation }) {
  const user = useUser();
  const company = useCompany();
  const menu = useMenu();
  const counts = useMenuCounts();

  return (
    <Screen hasBell>
      <ListCard>
        <ListRow
          label={`Profile: ${user.displayName}`}
          leading={<Avatar name={user.displayName} size={48} />}
          title={user.displayName}
          subtitle={joinDetails(ROLE_LABELS[user.role], company.name)}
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
