import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { LISTING_LIMITS, SUGGESTED_HOUSE_RULES } from '../../constants/listingWizard';
import type { WizardForm } from '../../hooks/useWizardForm';
import { checkHouseRule } from '../../utils/listingValidation';
import { AppText, Chip, Icon, Notice, Section, TextField } from '../common';

const REMOVE_BUTTON_STYLE = { width: 44, height: 44, borderRadius: 22 };

interface HouseRulesFieldProps {
  form: WizardForm;
}

/** Each rule is edited in place, so a half-typed rule is part of the draft too. */
export function HouseRulesField({ form }: HouseRulesFieldProps): ReactNode {
  const { houseRules } = form.values;
  const { maxHouseRuleCount, maxHouseRuleLength } = LISTING_LIMITS;
  const serverError = form.draft.serverErrors.houseRules;
  const isFull = houseRules.length >= maxHouseRuleCount;

  function addRule(rule: string): void {
    form.setValues({ houseRules: [...houseRules, rule] });
  }

  function setRule(ruleIndex: number, text: string): void {
    form.setValues({
      houseRules: houseRules.map((rule, index) => (index === ruleIndex ? text : rule)),
    });
  }

  function removeRule(ruleIndex: number): void {
    form.setValues({ houseRules: houseRules.filter((_rule, index) => index !== ruleIndex) });
  }

  return (
    <Section title="House rules">
      <AppText
        variant="caption"
        color="textSecondary">{`Up to ${maxHouseRuleCount}. They become part of the rental agreement.`}</AppText>
      {serverError !== undefined && (
        <Notice isAlert tone="danger" icon="alert-circle" message={serverError} />
      )}
      {houseRules.map((rule, index) => (
        <TextField
          key={index}
          label={`Rule ${index + 1}`}
          value={rule}
          onChangeText={(text) => setRule(index, text)}
          error={checkHouseRule(rule)}
          autoFocus={rule === ''}
          maxLength={maxHouseRuleLength}
          right={
            <TextInput.Icon
              icon={() => <Icon name="close" color="textSecondary" />}
              accessibilityLabel={`Remove rule ${index + 1}`}
              forceTextInputFocus={false}
              style={REMOVE_BUTTON_STYLE}
              onPress={() => removeRule(index)}
            />
          }
        />
      ))}
      {!isFull && (
        <View className="flex-row flex-wrap gap-2">
          {SUGGESTED_HOUSE_RULES.filter((rule) => !houseRules.includes(rule)).map((rule) => (
            <Chip key={rule} role="button" icon="add" label={rule} onPress={() => addRule(rule)} />
          ))}
          <Chip
            role="button"
            icon="create-outline"
            label="Write your own"
            onPress={() => addRule('')}
          />
        </View>
      )}
    </Section>
  );
}
