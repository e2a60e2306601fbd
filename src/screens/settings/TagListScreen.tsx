import {useNavigation} from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {Loaded} from '../../components/Loaded';
import {Row} from '../../components/Row';
import {Screen} from '../../components/Screen';
import {getTagIcon} from '../../components/tagIcons';
import {Text} from '../../components/Text';
import type {TagUsage} from '../../data/tags/tagList';
import {useTagList} from '../../hooks/tags';
import {isPreset, tagLabel} from '../../lib/tags/tags';
import {DeleteTagSheet, TagNameSheet} from './components/TagSheets';

type OpenSheet =
  {type: 'name'; tag?: string} | {type: 'delete'; usage: TagUsage};

function TagRow({
  usage,
  children,
}: {
  usage: TagUsage;
  children?: ReactNode;
}): ReactElement {
  const {t} = useTranslation('settings');
  return (
    <Row
      icon={getTagIcon(usage.tag)}
      title={tagLabel(usage.tag)}
      subtitle={t('tags.usage', {count: usage.dates.length})}
      trailing={children}
    />
  );
}

export function TagListScreen(): ReactElement {
  const {t} = useTranslation('settings');
  const navigation = useNavigation();
  const tagList = useTagList();
  const [sheet, setSheet] = useState<OpenSheet>();
  const closeSheet = (): void => setSheet(undefined);
  const usages = tagList.data ?? [];
  const customUsages = usages.filter(({tag}) => !isPreset(tag));
  const presetUsages = usages.filter(({tag}) => isPreset(tag));
  return (
    <Screen
      title={t('tags.title')}
      actions={
        <IconButton
          icon={Share}
          label={t('tags.export')}
          onPress={() =>
            navigation.navigate('ExportReports', {
              subject: 'tags',
              period: 'all',
            })
          }
        />
      }
      footer={
        <Button
          icon={Plus}
          label={t('tags.new')}
          onPress={() => setSheet({type: 'name'})}
        />
      }>
      <Loaded load={tagList} skeleton={[110, 310]}>
        {() => (
          <>
            <Card title={t('tags.customTitle')} padding="rows">
              {customUsages.length === 0 && (
                <Text color="muted" className="pb-2.5">
                  {t('tags.customEmpty')}
                </Text>
              )}
              {customUsages.map(usage => (
                <TagRow key={usage.tag} usage={usage}>
                  <View className="-mr-2 flex-row">
                    <IconButton
                      icon={Pencil}
                      ground="none"
                      label={t('tags.rename', {tag: usage.tag})}
                      onPress={() => setSheet({type: 'name', tag: usage.tag})}
                    />
                    <IconButton
                      icon={Trash}
                      ground="none"
                      label={t('tags.delete', {tag: usage.tag})}
                      onPress={() => setSheet({type: 'delete', usage})}
                    />
                  </View>
                </TagRow>
              ))}
            </Card>
            <Card title={t('tags.presetTitle')} padding="rows">
              {presetUsages.map(usage => (
                <TagRow key={usage.tag} usage={usage} />
              ))}
            </Card>
          </>
        )}
      </Loaded>
      {sheet?.type === 'name' && (
        <TagNameSheet
          tag={sheet.tag}
          knownTags={usages.map(({tag}) => tag)}
          onClose={closeSheet}
        />
      )}
      {sheet?.type === 'delete' && (
        <DeleteTagSheet usage={sheet.usage} onClose={closeSheet} />
      )}
    </Screen>
  );
}
