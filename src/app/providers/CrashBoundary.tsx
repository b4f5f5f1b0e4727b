import { Component, useState, type ErrorInfo, type ReactNode } from 'react'
import { t } from '@/shared/i18n'
import { Button, Card, EmptyState, Note, OverlayProvider, Page, Text } from '@/shared/ui'

const MOST_NAMES = 8

/** Only names from our code. An error's message can quote a record, so it is left out. */
function detailsOf(error: unknown, { componentStack }: ErrorInfo): string {
  const names = [...(componentStack ?? '').matchAll(/^\s*(?:at|in) (\w+)/gm)].map(([, name]) => name)
  return [error instanceof Error ? error.name : typeof error, ...[...new Set(names)].slice(0, MOST_NAMES)].join('\n')
}

function CrashPage({ details, onLeave }: { details: string; onLeave(): void }) {
  const [shown, setShown] = useState(false)
  return (
    <Page>
      <EmptyState icon='life-buoy' title={t('shell.crashTitle')} message={t('shell.crashMessage')}>
        <Button label={t('shell.crashBack')} onPress={onLeave} />
        {!shown && <Button look='plain' label={t('shell.crashDetails')} onPress={() => setShown(true)} />}
      </EmptyState>
      {shown && (
        <Card>
          <Text variant='small' selectable>
            {details}
          </Text>
          <Note>{t('shell.crashPrivacy')}</Note>
        </Card>
      )}
    </Page>
  )
}

export class CrashBoundary extends Component<{ children: ReactNode }, { crashed: boolean; details: string }> {
  state = { crashed: false, details: '' }

  static getDerivedStateFromError() {
    return { crashed: true }
  }

  componentDidCatch(error: unknown, info: ErrorInfo) {
    this.setState({ details: detailsOf(error, info) })
  }

  render() {
    if (!this.state.crashed) {
      return this.props.children
    }
    return (
      <OverlayProvider>
        <CrashPage details={this.state.details} onLeave={() => this.setState({ crashed: false })} />
      </OverlayProvider>
    )
  }
}
