// A newcomer chooses, once, between looking for work and hiring.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton, Callout, Icon, Item } from '../../components/ui/index.js';
import { useAction } from '../../hooks/useAction.js';
import { useWords } from '../../hooks/useWords.js';
import { chooseRole } from '../../services/account.service.js';
import { endSession } from '../../services/session.service.js';
import { corner, gap, hue, wash } from '../../theme/look.js';
import Doorway from './Doorway.js';

const ICONS = { seeker: 'tool', employer: 'briefcase' };

const RoleChoiceScreen = () => {
    const { t, language } = useWords();
    const [chosen, setChosen] = useState(null);
    const choose = useAction(chooseRole, { inline: true });
    const signOut = useAction(endSession, { offline: true });
    return (
        <Doorway
            corner={<ActionButton kind="text" action={signOut} label={t('account.signOut.label')} />}
            title={t('account.role.title')}
            subtitle={t('account.role.once')}
            footer={
                <>
                    <Callout tone="bad" message={choose.error} />
                    <ActionButton
                        action={choose}
                        input={{ role: chosen, language }}
                        disabled={!chosen}
                        label={t('account.role.go')}
                    />
                </>
            }
        >
            <View role="radiogroup" aria-label={t('account.role.title')} style={styles.roles}>
                {Object.entries(ICONS).map(([role, icon]) => (
                    <View key={role} style={[styles.role, role === chosen && styles.chosen]}>
                        <Item
                            radio
                            checked={role === chosen}
                            title={t(`account.role.${role}.title`)}
                            detail={t(`account.role.${role}.detail`)}
                            trailing={<Icon name={icon} size={28} tone="accent" />}
                            disabled={choose.busy}
                            onPress={() => setChosen(role)}
                        />
                    </View>
                ))}
            </View>
        </Doorway>
    );
};

const styles = StyleSheet.create({
    roles: { gap: gap.md },
    role: { borderWidth: 2, borderColor: hue.line, borderRadius: corner.lg, overflow: 'hidden' },
    chosen: { borderColor: hue.accent, backgroundColor: wash.accent },
});

export default RoleChoiceScreen;
