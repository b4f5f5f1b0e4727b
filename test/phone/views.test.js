import { act, render, screen } from '@testing-library/react-native'
import { Dimensions, Linking, NativeModules } from 'react-native'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'
import { SafeAreaInsetsContext } from 'react-native-safe-area-context'
import { datePicker } from '@/app/phone/datePicker'
import { HtmlView } from '@/app/phone/HtmlView'
import { ListPage } from '@/shared/ui'
import { unpatched } from './doubles/patches'
import { IOS, phone } from './doubles/phone'

const nativeView = name => screen.UNSAFE_getByType(name)
const send = (view, event, nativeEvent) => act(() => view.props[event]({ nativeEvent }))

describe('the guide page', () => {
  const onOpenLink = jest.fn()
  beforeEach(() => {
    jest.clearAllMocks()
    render(<HtmlView html='<p>Overview</p>' label='Overview' backgroundColor='#FFFFFF' onOpenLink={onOpenLink} />)
  })

  test('runs no scripts, and takes the text size from the system exactly once', () => {
    const { javaScriptEnabled, newSource } = nativeView('RNCWebView').props
    expect(javaScriptEnabled).toBe(false)
    expect(newSource.html.includes(`font-size: ${Dimensions.get('window').fontScale * 100}%`)).toBe(IOS)
  })

  test.each([
    ['about:blank', true, false],
    ['about:blank#stages', true, false],
    ['https://example.org/more', false, true],
    ['intent://scan/#Intent;end', false, false],
    ['file:///documents/private/photos/a.jpg', false, false],
  ])('%s loads in the view: %s, goes to the browser: %s', (url, loads, opens) => {
    send(nativeView('RNCWebView'), 'onShouldStartLoadWithRequest', { url, lockIdentifier: 7 })
    expect(NativeModules.RNCWebViewModule.shouldStartLoadWithLockIdentifier).toHaveBeenCalledWith(loads, 7)
    expect(onOpenLink.mock.calls).toEqual(opens ? [[url]] : [])
    expect(Linking.canOpenURL).not.toHaveBeenCalled()
  })

  test('loads no link without asking: not as a preview on iOS, nor when Android tires of waiting', () => {
    expect(IOS ? nativeView('RNCWebView').props.allowsLinkPreview : unpatched.loadsUnansweredLink()).toBe(false)
  })

  test('is made anew when the system ends its process', () => {
    const ended = nativeView('RNCWebView')
    send(ended, IOS ? 'onContentProcessDidTerminate' : 'onRenderProcessGone', {})
    expect(nativeView('RNCWebView') === ended).toBe(false)
  })
})

test('a list with a field in it scrolls clear of the keyboard', () => {
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <ListPage hasFields groups={[]} renderItem={() => null} />
    </SafeAreaInsetsContext>,
  )
  expect(screen.UNSAFE_getAllByType(KeyboardAwareScrollView)[0].props.bottomOffset).toBeGreaterThan(0)
})

describe('the date picker', () => {
  const request = { mode: 'time', label: 'Dose time', value: new Date('2027-03-10T08:00:00Z') }
  const picked = new Date('2027-03-10T21:15:00Z')

  if (IOS) {
    test("is a set of wheels for the app's own dialog", () => {
      const onChange = jest.fn()
      render(<datePicker.Control {...request} onChange={onChange} />)
      expect(nativeView('RNDateTimePicker').props).toMatchObject({ mode: 'time', date: request.value.getTime() })
      send(nativeView('RNDateTimePicker'), 'onChange', { timestamp: picked.getTime() })
      expect(onChange).toHaveBeenCalledWith(picked)
    })
  } else {
    test("is the system's dialog, which gives nothing when dismissed", async () => {
      expect(await datePicker.open(request)).toBeUndefined()
      phone.pickedTime = picked.getTime()
      expect(await datePicker.open(request)).toEqual(picked)
    })
  }
})
