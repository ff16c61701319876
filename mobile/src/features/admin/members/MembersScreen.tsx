import { displayName, MAX_MEMBER_SEARCH_LENGTH, staffRoutes } from '@movematch/domain';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { usePages } from '@/api';
import { EMAIL_INPUT, TextBox } from '@/forms';
import { useTranslate } from '@/i18n';
import { CentredMessage, PagedList, Screen } from '@/ui';
import { RecordCard } from '../RecordCard';
import { MemberTags } from './MemberTags';

const TYPING_PAUSE_MS = 250;

export function MembersScreen(): ReactNode {
  const t = useTranslate();
  const [typed, setTyped] = useState('');
  const [search, setSearch] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setSearch(typed.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  return (
    <Screen title={t('admin.members.title')} scrolls={false}>
      <View className="px-4">
        <TextBox
          {...EMAIL_INPUT}
          autoComplete="off"
          label={t('admin.members.search')}
          maxLength={MAX_MEMBER_SEARCH_LENGTH}
          value={typed}
          onChangeText={setTyped}
        />
      </View>
      <PagedList
        list={usePages(staffRoutes.members, { query: { search } })}
        keyExtractor={(member) => member.id}
        renderItem={({ item }) => (
          <RecordCard
            href={`/admin/members/${item.id}`}
            title={displayName(item)}
            detail={item.email}
            tags={<MemberTags member={item} />}
          />
        )}
        empty={
          <CentredMessage
            icon="search"
            title={t('admin.members.noneFound.title')}
            message={t('admin.members.noneFound.message')}
          />
        }
      />
    </Screen>
  );
}
