import Plus from 'lucide-react-native/icons/plus';
import { useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import {
  Button,
  EmptyState,
  GroupedListItem,
  PullToRefresh,
  QueryState,
  Row,
  Screen,
  screenStyles,
  SkeletonRows,
  Text,
  type IconComponent,
  type QueryResult,
  type RowProps,
} from '../../components';
import { useRefetchOnBusinessChange } from '../../hooks/useRefetchOnBusinessChange';
import { spacing } from '../../theme';
import type { CatalogItem, EditorProps, ListName } from './types';

interface CatalogListProps<Item> {
  header: ReactNode;
  listName: ListName;
  icon: IconComponent;
  query: QueryResult<Item[]>;
  Editor: ComponentType<EditorProps<Item>>;
  getRowProps?(item: Item, index: number): Pick<RowProps, 'icon' | 'hint' | 'trailing'>;
}

const SKELETON = (
  <View style={screenStyles.content}>
    <SkeletonRows />
  </View>
);

/** A whole screen: one list, whose rows and Add button open `Editor`. */
export function CatalogList<Item extends CatalogItem>({
  header,
  listName,
  icon,
  query,
  Editor,
  getRowProps,
}: CatalogListProps<Item>) {
  const { t } = useTranslation();
  const [editor, setEditor] = useState<{ item?: Item } | null>(null);
  const description = t(`catalog.${listName}.description`);
  useRefetchOnBusinessChange(query.refetch);

  return (
    <Screen
      header={header}
      footer={
        <Button
          label={t(`catalog.${listName}.create`)}
          icon={Plus}
          size="large"
          style={screenStyles.mainAction}
          onPress={() => setEditor({})}
        />
      }
    >
      <QueryState query={query} skeleton={SKELETON}>
        {(items) => (
          <FlatList
            data={items}
            initialNumToRender={15}
            contentContainerStyle={screenStyles.content}
            refreshControl={<PullToRefresh onRefresh={query.refetch} />}
            ListEmptyComponent={
              <EmptyState
                icon={icon}
                title={t(`catalog.${listName}.empty`)}
                message={description}
              />
            }
            ListFooterComponent={
              items.length > 0 ? (
                <Text color="textSecondary" style={styles.description}>
                  {description}
                </Text>
              ) : null
            }
            renderItem={({ item, index }) => (
              <GroupedListItem isFirst={index === 0} isLast={index === items.length - 1}>
                <Row
                  icon={icon}
                  {...getRowProps?.(item, index)}
                  label={item.name}
                  onPress={() => setEditor({ item })}
                />
              </GroupedListItem>
            )}
          />
        )}
      </QueryState>
      {editor && <Editor item={editor.item} onClose={() => setEditor(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ description: { marginTop: spacing.lg } });
