name: Wish
description: Something that the app should say or do
body:
  - type: textarea
    id: need
    attributes:
      label: What are you doing at the time, and what do you need to hear?
    validations:
      required: true
