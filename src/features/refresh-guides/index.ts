export { Fragment as GuideDownloadsProvider } from 'react'
