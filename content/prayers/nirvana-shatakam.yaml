category: stotram
deity: shiv
language: sa
title:
  hi: निर्वाण षट्कम्
  roman: Nirvana Shatkam
  en: Nirvana Shatakam
alternativeTitles: [Atma Shatakam, Chidananda Rupah Shivoham, Mano Buddhi Ahankara, आत्मषट्कम्, शिवोऽहम्, चिदानन्दरूपः]
author:
  hi: आदि शंकराचार्य
  en: Adi Shankaracharya
occasion:
  hi: आत्मचिन्तन के लिए ध्यान से पहले या बाद में इसका पाठ किया जाता है।
  en: Recited before or after meditation, as a contemplation of the Self.
verses:
  - hi: |
      मनोबुद्ध्यहङ्कारचित्तानि नाहं
      न च श्रोत्रजिह्वे न च घ्राणनेत्रे।
      न च व्योम भूमिर्न तेजो न वायुः
      चिदानन्दरूपः शिवोऽहं शिवोऽहम् ॥१॥
    roman: |
      Mano-buddhyahankara-chittani naham
      Na cha shrotra-jihve na cha ghrana-netre
      Na cha vyoma bhumir-na tejo na vayuh
      Chidananda-rupah Shivoham Shivoham
    en: >-
      I am not mind, intellect, ego or memory; not ear or tongue, not nose or eye; not space or
      earth, not fire or wind. My nature is consciousness and bliss: I am Shiva, I am Shiva.
  - hi: |
      न च प्राणसंज्ञो न वै पञ्चवायुः
      न वा सप्तधातुर्न वा पञ्चकोशः।
      न वाक्पाणिपादौ न चोपस्थपायू
      चिदानन्दरूपः शिवोऽहं शिवोऽहम् ॥२॥
    roman: |
      Na cha prana-sangyo na vai pancha-vayuh
      Na va sapta-dhatur-na va pancha-koshah
      Na vak-pani-padau na chopastha-payu
      Chidananda-rupah Shivoham Shivoham
    en: >-
      I am not what is called the life breath, nor the five vital airs; not the seven tissues of the
      body, nor the five sheaths; not speech, hands or feet, nor the organs of generation and
      excretion. My nature is consciousness and bliss: I am Shiva, I am Shiva.
  - hi: |
      न मे द्वेषरागौ न मे लोभमोहौ
      मदो नैव मे नैव मात्सर्यभावः।
      न धर्मो न चार्थो न कामो न मोक्षः
      चिदानन्दरूपः शिवोऽहं शिवोऽहम् ॥३॥
    roman: |
      Na me dvesha-ragau na me lobha-mohau
      Mado naiva me naiva matsarya-bhavah
      Na dharmo na chartho na kamo na mokshah
      Chidananda-rupah Shivoham Shivoham
    en: >-
      I have no hatred or attachment, no greed or delusion; I have no pride and no envy; no duty, no
      wealth, no desire, no liberation. My nature is consciousness and bliss: I am Shiva, I am
      Shiva.
  - hi: |
      न पुण्यं न पापं न सौख्यं न दुःखं
      न मन्त्रो न तीर्थं न वेदा न यज्ञाः।
      अहं भोजनं नैव भोज्यं न भोक्ता
      चिदानन्दरूपः शिवोऽहं शिवोऽहम् ॥४॥
    roman: |
      Na punyam na papam na saukhyam na duhkham
      Na mantro na tirtham na Veda na yagyah
      Aham bhojanam naiva bhojyam na bhokta
      Chidananda-rupah Shivoham Shivoham
    en: >-
      For me there is no merit or sin, no pleasure or pain; no mantra or holy place, no Vedas or
      sacrifices. I am not the enjoying, the thing enjoyed or the enjoyer. My nature is
      consciousness and bliss: I am Shiva, I am Shiva.
  - hi: |
      न मे मृत्युशङ्का न मे जातिभेदः
      पिता नैव मे नैव माता न जन्म।
      न बन्धुर्न मित्रं गुरुर्नैव शिष्यः
      चिदानन्दरूपः शिवोऽहं शिवोऽहम् ॥५॥
    roman: |
      Na me mrityu-shanka na me jati-bhedah
      Pita naiva me naiva mata na janma
      Na bandhur-na mitram gurur-naiva shishyah
      Chidananda-rupah Shivoham Shivoham
    en: >-
      I have no fear of death and no distinction of caste; I have no father, no mother, no birth; no
      kin or friend, no teacher or disciple. My nature is consciousness and bliss: I am Shiva, I am
      Shiva.
  - hi: |
      अहं निर्विकल्पो निराकाररूपो
      विभुर्व्याप्य सर्वत्र सर्वेन्द्रियाणाम्।
      सदा मे समत्वं न मुक्तिर्न बन्धः
      चिदानन्दरूपः शिवोऽहं शिवोऽहम् ॥६॥
    roman: |
      Aham nirvikalpo nirakara-rupo
      Vibhur-vyapya sarvatra sarvendriyanam
      Sada me samatvam na muktir-na bandhah
      Chidananda-rupah Shivoham Shivoham
    en: >-
      I am without distinctions and without form, present everywhere, pervading all the senses. I am
      ever the same, neither freed nor bound. My nature is consciousness and bliss: I am Shiva, I am
      Shiva.
