category: bhajan
deity: krishna
language: bra
title:
  hi: हरि तुम हरो जन की भीर
  roman: Hari Tum Haro Jan Ki Bheer
  en: Hari Tum Haro
alternativeTitles: [Hari Tum Haro Jan Ki Bhir, Hari Tum Haro Jan Ki Peer, Meera Bhajan, हरि तुम हरो जन की पीर, मीरा भजन]
author:
  hi: मीराबाई
  en: Mirabai
occasion:
  hi: संकट के समय और प्रार्थना-सभाओं में गाया जाता है।
  en: Sung in times of trouble and at prayer meetings.
verses:
  - hi: |
      हरि तुम हरो जन की भीर॥
    roman: |
      Hari tum haro jan ki bheer
    en: >-
      Hari, take away the distress of your people.
  - hi: |
      द्रौपदी की लाज राखी,
      तुरत बढ़ायो चीर ॥१॥
      हरि तुम हरो जन की भीर॥
    roman: |
      Draupadi ki laaj raakhi
      Turat badhayo cheer
      Hari tum haro jan ki bheer
    en: >-
      You guarded the honour of Draupadi, at once making her robe grow longer.
  - hi: |
      भगत कारण रूप नरहरि,
      धर्यो आप सरीर।
      हिरण्याकुस मारि लीन्हों,
      धर्यो नाहिन धीर ॥२॥
      हरि तुम हरो जन की भीर॥
    roman: |
      Bhagat kaaran roop Narhari
      Dharyo aap sareer
      Hiranyakus maari linhon
      Dharyo naahin dheer
      Hari tum haro jan ki bheer
    en: >-
      For your devotee's sake you yourself took the body of the Man-Lion. You slew
      Hiranyakashipu, and would not wait a moment.
  - hi: |
      बूड़तो गजराज राख्यो,
      कियो बाहर नीर।
      दासी मीरा लाल गिरधर,
      चरण-कँवल पर सीर ॥३॥
      हरि तुम हरो जन की भीर॥
    roman: |
      Boodto gajraj raakhyo
      Kiyo baahar neer
      Dasi Meera Lal Girdhar
      Charan-kanval par seer
      Hari tum haro jan ki bheer
    en: >-
      You saved the drowning king of elephants and drew him out of the water. Mira is your
      servant, beloved Girdhar; her head rests on your lotus feet.
