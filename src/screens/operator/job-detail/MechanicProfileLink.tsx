import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { MechanicSummary } from "../../../api/generated";
import { MechanicIdentity } from "../../../components/mechanic/MechanicIdentity";
import { Icon, Touchable } from "../../../components/ui";

interface MechanicProfileLinkProps {
  mechanic: MechanicSummary;
  /** Replaces the chevron. */
  trailing?: ReactElement;
}

/** Opens the mechanic's profile, unless their account was deleted. */
export function MechanicProfileLink({
  mechanic,
  trailing = <Icon name="chevron-forward" size={18} color="secondary" />,
}: MechanicProfileLinkProps): ReactElement {
  const navigation = useNavigation();

  if (mechanic.profile === null) {
    return <MechanicIdentity mechanic={mechanic} />;
  }

  return (
    <Touchable
      accessibilityHint="Opens their profile and reviews"
      onPress={() =>
        navigation.navigate("MechanicProfile", { mechanicId: mechanic.id })
      }
      style={styles.link}
    >
      <MechanicIdentity mechanic={mechanic} trailing={trailing} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ link: { justifyContent: "center" } });
