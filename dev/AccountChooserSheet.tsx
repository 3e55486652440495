import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar, IconTile, ListRow, ListSkeleton, QueryView, Sheet } from '../components/common';
import { httpClient } from '../services/httpClient';
import { PUBLIC_SCOPE } from '../services/queryFilters';
import { accountPrompt, type GoogleAccount } from './googleIdentity.fake';

type TestAccount = GoogleAccount & { description: string };

async function listTestAccounts(): Promise<TestAccount[]> {
  return (await httpClient.get<{ items: TestAccount[] }>('/dev/accounts')).data.items;
}

function createNewAccount(): GoogleAccount {
  return { email: `user${Date.now()}@example.com`, name: '' };
}

/** Plays Google's account chooser, with the seeded test logins. */
export function AccountChooserSheet(): ReactNode {
  const prompt = accountPrompt.useOpenPrompt();
  const accountsQuery = useQuery({
    queryKey: [PUBLIC_SCOPE, 'testAccounts'],
    queryFn: listTestAccounts,
    enabled: prompt !== null,
  });

  return (
    <Sheet
      isOpen={prompt !== null}
      title="Choose a test account"
      onClose={() => prompt?.resolve(null)}>
      <QueryView query={accountsQuery} skeleton={<ListSkeleton className="" />}>
        {(accounts) => (
          <View>
            <ListRow
              leading={<IconTile icon="person-add-outline" tone="success" />}
              title="New user"
              subtitle="Starts with the name and phone form"
              onPress={() => prompt?.resolve(createNewAccount())}
            />
            {accounts.map((account) => (
              <ListRow
                key={account.email}
                leading={<Avatar name={account.name} />}
                title={account.name}
                subtitle={account.description}
                onPress={() => prompt?.resolve(account)}
              />
            ))}
          </View>
        )}
      </QueryView>
    </Sheet>
  );
}
