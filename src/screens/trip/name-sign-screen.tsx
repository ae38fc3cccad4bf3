import { isScheduledStatus } from '@landau/domain';
import { useFocusEffect } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { IconButton } from '@/components/common/button';
import { Text } from '@/components/common/text';
import { SPACING } from '@/constants/layout';
import { useServices } from '@/context/services-context';
import { useTheme } from '@/context/theme-context';
import { useJourney } from '@/hooks/trip/use-journey';
import { useSubjectsInView } from '@/hooks/use-toast';
import { translate } from '@/locales/translate';
import type { RootScreenProps } from '@/navigation/routes';
import { hideToast } from '@/utils/toast';

/** Leaves the ends of the screen to the system bars and the close button. */
const SIGN_LENGTH_RATIO = 0.78;
const CHARACTER_WIDTH_EM = 0.66;
const LINE_HEIGHT_EM = 1.2;
/** Wrapped lines are not full. */
const LINE_FILL_RATIO = 0.6;

/** Returns a size at which the longest word of `name` fits one line, and all of it fits the sign. */
function getSignFontSize(name: string, signWidth: number, signHeight: number): number {
  const longestWordLength = Math.max(...name.split(/\s+/).map((word) => word.length));
  const areaPerCharacter = (signWidth * signHeight * LINE_FILL_RATIO) / name.length;
  return Math.floor(
    Math.min(
      signWidth / (longestWordLength * CHARACTER_WIDTH_EM),
      Math.sqrt(areaPerCharacter / (CHARACTER_WIDTH_EM * LINE_HEIGHT_EM)),
      signHeight / (2 * LINE_HEIGHT_EM),
    ),
  );
}

/** The app stays in portrait, so the sign is rotated for a phone that is held sideways. */
export function NameSignScreen({ navigation, route }: RootScreenProps<'NameSign'>) {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const { journey } = useJourney(route.params.journeyId);
  const name = journey && isScheduledStatus(journey.status) ? journey.sign_name : null;
  const signSize = { width: height * SIGN_LENGTH_RATIO, height: width - 2 * SPACING.lg };
  const fontSize = getSignFontSize(name ?? '', signSize.width, signSize.height);

  useFocusEffect(useServices().systemUi.keepScreenAwake);
  // The sign faces the public, so no toast shows another journey's fare or address over it.
  useSubjectsInView(() => true);
  useFocusEffect(hideToast);
  // The journey's own screen says why there is no longer a sign to show.
  useEffect(() => {
    if (name === null && navigation.isFocused()) navigation.goBack();
  }, [name, navigation]);

  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: colors.surface }]}>
      <StatusBar hidden />
      <View style={styles.signArea}>
        <View style={[styles.sign, signSize]}>
          <Text
            role="heading"
            weight="semibold"
            align="center"
            allowFontScaling={false}
            style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT_EM }}
          >
            {name}
          </Text>
        </View>
      </View>
      <IconButton icon="close" label={translate('common.close')} onPress={navigation.goBack} />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'flex-end', padding: SPACING.sm },
  signArea: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  sign: { justifyContent: 'center', transform: [{ rotate: '90deg' }] },
});
