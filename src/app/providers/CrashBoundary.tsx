import { Component, type ReactNode } from 'react'
import { Button, EmptyState, OverlayProvider, Page } from '@/shared/ui'

export class CrashBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  state = { crashed: false }

  static getDerivedStateFromError() {
    return { crashed: true }
  }

  render() {
    if (!this.state.crashed) {
      return this.props.children
    }
    return (
      <OverlayProvider>
        <Page>
          <EmptyState
            icon='life-buoy'
            title='This screen could not be shown'
            message='Everything you have saved is safe.'
          >
            <Button label='Back to Fernway' onPress={() => this.setState({ crashed: false })} />
          </EmptyState>
        </Page>
      </OverlayProvider>
    )
  }
}
