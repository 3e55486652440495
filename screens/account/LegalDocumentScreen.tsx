import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  AppText,
  Card,
  IconTile,
  Screen,
  ScreenHeader,
  ScrollContent,
  Section,
} from '../../components/common';
import { PRIVACY_POLICY, TERMS_OF_USE } from '../../constants/legalDocuments';
import type { AppScreenProps } from '../../types/navigation';
import { formatDate } from '../../utils/dates';

const DOCUMENTS_BY_ROUTE = { TermsOfUse: TERMS_OF_USE, Privacy: PRIVACY_POLICY };

export function LegalDocumentScreen({
  route,
}: AppScreenProps<keyof typeof DOCUMENTS_BY_ROUTE>): ReactNode {
  const { title, icon, summary, updatedOn, sections } = DOCUMENTS_BY_ROUTE[route.name];

  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScrollContent>
        <Card className="flex-row gap-3 p-4">
          <IconTile icon={icon} />
          <View className="flex-1 gap-1">
            <AppText weight="extrabold">{summary}</AppText>
            <AppText variant="caption" color="textSecondary">
              {`Updated ${formatDate(updatedOn)}`}
            </AppText>
          </View>
        </Card>
        {sections.map(({ heading, paragraphs }) => (
          <Section key={heading} title={heading}>
            {paragraphs.map((paragraph) => (
              <AppText key={paragraph} selectable color="textSecondary">
                {paragraph}
              </AppText>
            ))}
          </Section>
        ))}
      </ScrollContent>
    </Screen>
  );
}
