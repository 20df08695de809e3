import type { Confirmation } from '@/services/system/system'

function createElement(tagName: string, properties: Record<string, string>): HTMLElement {
  return Object.assign(document.createElement(tagName), properties)
}

/** Shows confirmation in a <dialog>, because Alert.alert does nothing in a browser. */
export function confirmInBrowser({ title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive }: Confirmation): Promise<boolean> {
  const dialog = document.createElement('dialog')
  const buttons = createElement('form', { method: 'dialog' })
  buttons.append(
    createElement('button', { textContent: cancelLabel }),
    createElement('button', { textContent: confirmLabel, value: 'confirmed', className: isDestructive ? 'destructive' : '' }),
  )
  dialog.append(createElement('h2', { textContent: title }), createElement('p', { textContent: message }), buttons)
  document.body.append(dialog)
  dialog.showModal()

  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove()
      resolve(dialog.returnValue === 'confirmed')
    })
  })
}
