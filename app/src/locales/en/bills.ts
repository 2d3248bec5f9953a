import type { bills as portuguese } from '../pt-BR/bills';

export const bills: typeof portuguese = {
  title: 'Bills',
  add: 'Add bill',
  offline:
    'Last updated: {{dateTime}}. What you save stays on the phone until you are back online.',
  empty: {
    title: 'No bills to pay',
    message:
      "Add electricity, rent or internet and we'll remind you before it is due.",
  },
  groups: { overdue: 'Overdue', dueSoon: 'Due in 7 days', later: 'Later' },
  due: {
    yesterday: 'was due yesterday',
    past: 'was due {{date}}',
    today: 'due today',
    tomorrow: 'due tomorrow',
    future: 'due {{date}}',
    paying: 'being paid',
  },
  monthly: 'monthly',
  upcoming: { title: 'Next bills', showAll: 'See all' },
  categories: {
    housing: 'Housing',
    utilities: 'Utilities',
    phone: 'Phone and internet',
    education: 'Education',
    other: 'Other',
  },
  drafts: {
    title: 'Drafts',
    pending: 'Waiting for a connection to save',
    refused: 'Not saved. {{reason}}',
    billDeleted: 'This bill was deleted, but you can save it as new.',
    smsRequired:
      'You signed in with a password. To save a new boleto, we ask for an SMS code.',
    requestSms: 'Confirm by SMS',
  },
  editor: {
    newTitle: 'New bill',
    editTitle: 'Edit bill',
    offline:
      'You can save: the bill stays on the phone until you are back online.',
    payee: 'Payee name',
    payeePlaceholder: 'E.g. Electricity',
    amount: 'Amount',
    dueDate: 'Due date',
    dueDatePlaceholder: 'Choose a date',
    calendarFailed: "The calendar didn't open. Try again.",
    encoded: 'Set by the boleto',
    category: 'Category',
    reminder: 'Reminder',
    reminderDays_zero: 'Only on the day',
    reminderDays_one: '1 day before',
    reminderDays_other: '{{count}} days before',
    reminderHint: 'Reminders arrive at 09:00, also on the due date.',
    remindersOff: 'Due-date alerts are turned off in Profile.',
    recurrence: 'Repeat monthly',
    recurrenceHint: "Once it is paid, we add next month's.",
    done: 'OK',
    save: 'Save',
    saveAsNew: 'Save as new',
    invalidBoleto: 'To save, check the boleto line.',
  },
  fieldErrors: {
    payeeRequired: 'Enter the payee name',
    amountRequired: 'Enter the amount',
    amountMalformed: 'Use a comma only for the cents, as in 1.234,56',
    amountTooHigh: 'The maximum amount is {{maximum}}',
    dueDateRequired: 'Choose the due date',
    dueDateOutOfRange: 'Check the year of the due date',
    summary: 'Check the highlighted fields',
  },
  unsavedChanges: {
    title: 'Leave without saving?',
    message: 'What you entered will be lost.',
    confirm: 'Leave without saving',
    cancel: 'Stay here',
  },
  unsentLine: {
    title: 'Leave without paying?',
    message: 'The line you entered is not saved.',
    confirm: 'Leave without paying',
  },
  billDeletion: {
    shortAction: 'Delete',
    action: 'Delete this bill',
    title: 'Delete “{{payee}}”?',
    message: 'The bill leaves the list and its reminders are cancelled.',
    confirm: 'Yes, delete',
  },
  draftDeletion: {
    shortAction: 'Discard',
    action: 'Discard draft',
    title: 'Discard the draft “{{payee}}”?',
    message: 'What you entered in it will be lost.',
    confirm: 'Yes, discard',
  },
  boleto: {
    label: 'Boleto line',
    placeholder: 'The 47 or 48 digits',
    optionalHint: 'Optional. You can add it when you pay.',
    requiredHint: "To pay here, enter this bill's boleto.",
    progress: '{{digitCount}} of {{expectedCount}} digits',
    valid: 'Boleto for {{amount}}. Check the amount.',
    validWithoutAmount: 'Valid line, but it states no amount.',
    alreadySaved: 'This boleto is already saved in “{{payee}}”.',
    alreadyPaid: 'This boleto belongs to “{{payee}}”, which is already paid.',
    errors: {
      LENGTH:
        'The line needs {{expectedCount}} digits, and this one has {{digitCount}}',
      FORMAT: 'This is not a boleto line. Check the first digits.',
      CHECK_DIGIT: 'A digit is wrong: the check digit does not match',
    },
    scan: 'Scan',
    paste: 'Paste',
    copy: 'Copy line',
    copied: 'Line copied',
    clear: 'Clear line',
    clipboardEmpty:
      "There is no line to paste. Copy the boleto's digits and try again.",
    cameraDenied:
      'No camera access. Type or paste the line, or allow the camera in Settings.',
    cameraFailed: "The camera didn't start. Type or paste the line.",
    openSettings: 'Open Settings',
  },
  scanner: {
    title: 'Scan boleto',
    instruction:
      'Turn the phone sideways and fit the whole barcode in the frame.',
    typeInstead: 'Type the line',
  },
  payment: {
    title: 'Pay bill',
    detailsTitle: 'Bill details',
    sourceTitle: 'Pay from your salary',
    available: 'Available salary',
    fee: 'Fee',
    noFee: 'No fee',
    confirm: 'Confirm payment',
    exceedsAvailable: 'The amount exceeds available salary ({{available}})',
    amountDiffers:
      "You saved this bill as {{saved}}, but the boleto is for {{encoded}}. We'll pay the boleto's amount.",
    amountNotEncoded:
      "This boleto states no amount. We'll pay {{saved}}; edit the bill to change it.",
    overdue:
      'The amount excludes interest and fines, and the bank may reject an overdue boleto.',
    pendingEdit:
      'You edited this bill, but the change is not saved yet. Before paying, save or discard it in “Edit bill”.',
    processing: "This bill's payment is processing.",
    openActivity: 'Follow it in Activity',
  },
  markPaid: {
    action: 'Mark as paid',
    description: 'If you paid it another way',
    title: 'Have you paid “{{payee}}”?',
    message:
      'It moves to “Recently paid” and its reminders stop. Nothing is deducted from your salary.',
    confirm: 'Yes, I paid it',
  },
  markUnpaid: {
    action: 'Undo',
    title: 'Reopen “{{payee}}”?',
    message:
      'It is no longer marked as paid, and returns to your bills to pay.',
    confirm: 'Yes, reopen',
  },
  paid: {
    title: 'Recently paid',
    byMark: 'due date {{date}} · marked as paid',
    byPayment: 'due date {{date}} · paid through Fôlego',
    openActivity: 'See in Activity',
  },
  missing: {
    title: 'This bill is no longer open',
    message:
      'It was paid or deleted. What you paid through Fôlego stays in Activity.',
  },
};
