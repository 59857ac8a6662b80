import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChipGroup } from '../../components/ChipGroup';
import { ListRow } from '../../components/ListRow';
import { useSettings } from '../../stores/hooks';

/** Pills for the setting `field`. The label of each value is under the translation key `labelsKey`. */
export function ChoiceRow({ icon, field, values, labelsKey, hint }) {
  const { t } = useTranslation();
  const value = useSettings((state) => state[field]);
  const updateSettings = useSettings((state) => state.updateSettings);
  const title = t(`settings.${field}`);
  return (
    <View>
      <ListRow icon={icon} title={title} subtitle={hint} />
      <View style={styles.choices}>
        <ChipGroup
          label={title}
          options={values.map((option) => ({ value: option, label: t(`${labelsKey}.${option}`) }))}
          value={value}
          onChange={(option) => updateSettings({ [field]: option })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ choices: { marginTop: -10, paddingLeft: 48, paddingRight: 8, paddingBottom: 10 } });
