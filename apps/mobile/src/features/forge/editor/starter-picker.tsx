import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';

import { Button } from '../../../ui/button';
import { ConfirmDialog } from '../../../ui/confirm-dialog';
import { ListRow } from '../../../ui/list-row';
import { Sheet } from '../../../ui/sheet';
import { STARTERS, type Starter } from '../starters';

interface StarterPickerProps {
  /** Asks before a starter is applied. */
  isReplacing: boolean;
  onSelect: (starter: Starter) => void;
}

export function StarterPicker({ isReplacing, onSelect }: StarterPickerProps) {
  const [isOpen, setIsOpen] = useState(false);
  const [pendingStarter, setPendingStarter] = useState<Starter>();

  function openSheet() {
    Keyboard.dismiss();
    setIsOpen(true);
  }
  function chooseStarter(starter: Starter) {
    setIsOpen(false);
    if (isReplacing) setPendingStarter(starter);
    else onSelect(starter);
  }
  function confirmStarter() {
    if (pendingStarter) onSelect(pendingStarter);
    setPendingStarter(undefined);
  }

  return (
    <>
      <Button
        isCompact
        variant="secondary"
        icon={Lightbulb}
        label="Starter formulas"
        onPress={openSheet}
      />
      <Sheet title="Starter formulas" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <View>
          {STARTERS.map((starter, index) => (
            <ListRow
              key={starter.name}
              title={starter.name}
              subtitle={`${starter.expression}\n${starter.description}`}
              hasDivider={index > 0}
              onPress={() => chooseStarter(starter)}
            />
          ))}
        </View>
      </Sheet>
      <ConfirmDialog
        isOpen={pendingStarter !== undefined}
        title="Replace your formula?"
        message="The starter takes the place of your formula and colors."
        confirmLabel="Replace"
        onConfirm={confirmStarter}
        onCancel={() => setPendingStarter(undefined)}
      />
    </>
  );
}
