import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { fireEvent, screen } from '@testing-library/react-native'
import { View } from 'react-native'
import { renderWithGuides } from '../../../test/support/renderWithGuides'
import { createTestDevice } from '../../../test/support/testDevice'
import { GuideDetailScreen } from '.'

const Stack = createNativeStackNavigator()

async function openGuide(guideId) {
  const navigation = createNavigationContainerRef()
  await renderWithGuides(
    { ...createTestDevice(), HtmlView: ({ label }) => <View aria-label={label} /> },
    <NavigationContainer ref={navigation}>
      <Stack.Navigator>
        <Stack.Screen name='GuideDetail' component={GuideDetailScreen} initialParams={{ guideId }} />
        <Stack.Screen name='QuestionEdit' component={View} />
      </Stack.Navigator>
    </NavigationContainer>,
  )
  return navigation
}

test('Ask about this starts a question about the guide', async () => {
  const navigation = await openGuide('colon')
  await screen.findByLabelText('Colon cancer: Overview')
  fireEvent.press(screen.getByRole('button', { name: 'Ask about this' }))
  expect(navigation.getCurrentRoute()).toMatchObject({ name: 'QuestionEdit', params: { guideId: 'colon' } })
})

test('a link to a guide that the list lacks offers a way on', async () => {
  await openGuide('renamed')
  expect(screen.getByText('This guide is not in the list')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'See all guides' })).toBeOnTheScreen()
})
