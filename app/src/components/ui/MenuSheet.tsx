/** A bottom sheet of actions. The selected action runs after the sheet has closed. */
import { type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';
import { useDisclosure } from '../../hooks/useDisclosure';
import { colors } from '../../theme';
import { Confirmation, type ConfirmationText } from './Confirmation';
import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet, type SheetControls } from './Sheet';

export interface MenuItem {
  icon: IconName;
  label: string;
  detail?: string;
  onSelect: () => void;
  /** Marks the item as destructive. `onSelect` then runs only after the user confirms. */
  confirmation?: ConfirmationText;
}

interface MenuSheetProps extends SheetControls {
  title: string;
  /** `false` entries are skipped, so that items can be conditional. */
  items: (MenuItem | false)[];
}

export function MenuSheet({ title, items, isOpen, onClose }: MenuSheetProps): ReactNode {
  const selectedItem = useRef<MenuItem>(null);
  const [itemToConfirm, setItemToConfirm] = useState<MenuItem>();
  const confirmation = useDisclosure();

  function selectItem(item: MenuItem): void {
    selectedItem.current = item;
    onClose();
  }

  function handleClosed(): void {
    const item = selectedItem.current;
    selectedItem.current = null;
    if (item?.confirmation) {
      setItemToConfirm(item);
      confirmation.onOpen();
    } else {
      item?.onSelect();
    }
  }

  function renderItem(item: MenuItem): ReactNode {
    const color = item.confirmation ? colors.danger : colors.text;
    return (
      <ListRow
        key={item.label}
        title={item.label}
        titleColor={color}
        subtitle={item.detail}
        leading={<Icon name={item.icon} color={color} />}
        onPress={() => selectItem(item)}
      />
    );
  }

  return (
    <>
      <Sheet title={title} isOpen={isOpen} onClose={onClose} onClosed={handleClosed}>
        <View>{items.filter((item) => item !== false).map(renderItem)}</View>
      </Sheet>
      {itemToConfirm?.confirmation && (
        <Confirmation {...confirmation} {...itemToConfirm.confirmation} onConfirm={itemToConfirm.onSelect} />
      )}
    </>
  );
}
