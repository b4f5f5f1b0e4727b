import regular from '@expo-google-fonts/roboto/400Regular/Roboto_400Regular.ttf'
import medium from '@expo-google-fonts/roboto/500Medium/Roboto_500Medium.ttf'
import bold from '@expo-google-fonts/roboto/700Bold/Roboto_700Bold.ttf'
import feather from '@react-native-vector-icons/feather/fonts/Feather.ttf'

/** The fonts that the phone builds link. */
export async function loadFonts() {
  const faces = [
    new FontFace('Roboto', `url("${regular}")`, { weight: '400' }),
    new FontFace('Roboto', `url("${medium}")`, { weight: '500' }),
    new FontFace('Roboto', `url("${bold}")`, { weight: '700' }),
    new FontFace('Feather', `url("${feather}")`),
  ]
  await Promise.all(faces.map(async face => document.fonts.add(await face.load())))
}
