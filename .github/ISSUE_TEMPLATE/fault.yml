name: Fault
description: A wrong figure, a false or missed alert, or anything else that is broken
body:
  - type: textarea
    id: heard
    attributes:
      label: What did you hear or see, and what should it have been?
      description: Give the stock, the Beijing time and the row in the Event Log, if there is one.
    validations:
      required: true
  - type: input
    id: where
    attributes:
      label: Phone or browser, voice, and the server's feed
    validations:
      required: true
  - type: textarea
    id: script
    attributes:
      label: A script that shows it, if you can write one
      description: See docs/scripts.md.
      render: json
