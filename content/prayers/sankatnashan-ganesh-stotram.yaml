category: stotram
deity: ganesh
language: sa
title:
  hi: सङ्कटनाशन गणेश स्तोत्रम्
  roman: Sankatanashana Ganesha Stotram
  en: Sankatnashan Ganesh Stotram
alternativeTitles: [Pranamya Shirasa Devam, Ganpati Stotra, Sankat Nashan Stotra, प्रणम्य शिरसा देवं, संकटनाशन गणेश स्तोत्र]
author:
  hi: देवर्षि नारद
  en: Devarshi Narada
occasion:
  hi: विघ्नों के निवारण के लिए प्रातः, मध्याह्न और सायं, विशेषकर संकष्टी चतुर्थी को, इसका पाठ किया जाता है।
  en: Recited at dawn, noon and dusk for the removal of obstacles, especially on Sankashti Chaturthi.
verses:
  - hi: |
      प्रणम्य शिरसा देवं गौरीपुत्रं विनायकम्।
      भक्तावासं स्मरेन्नित्यम्
      आयुःकामार्थसिद्धये ॥१॥
    roman: |
      Pranamya shirasa devam Gauri-putram Vinayakam
      Bhaktavasam smaren-nityam
      Ayuh-kamartha-siddhaye
    en: >-
      Bowing the head to the god Vinayaka, the son of Gauri and the refuge of his devotees, one
      should remember him daily, for long life, the fulfilment of wishes and prosperity.
  - hi: |
      प्रथमं वक्रतुण्डं च एकदन्तं द्वितीयकम्।
      तृतीयं कृष्णपिङ्गाक्षं गजवक्त्रं चतुर्थकम् ॥२॥
    roman: |
      Prathamam Vakratundam cha Ekadantam dvitiyakam
      Tritiyam Krishnapingaksham Gajavaktram chaturthakam
    en: >-
      First as Vakratunda, of the curved trunk; second as Ekadanta, of the single tusk; third as
      Krishnapingaksha, of the dark brown eyes; fourth as Gajavaktra, of the elephant's face;
  - hi: |
      लम्बोदरं पञ्चमं च षष्ठं विकटमेव च।
      सप्तमं विघ्नराजं च धूम्रवर्णं तथाष्टमम् ॥३॥
    roman: |
      Lambodaram panchamam cha shashtham Vikatam-eva cha
      Saptamam Vighnarajam cha Dhumravarnam tathashtamam
    en: >-
      fifth as Lambodara, of the great belly; sixth as Vikata, the formidable; seventh as
      Vighnaraja, the ruler of obstacles; eighth as Dhumravarna, the colour of smoke;
  - hi: |
      नवमं भालचन्द्रं च दशमं तु विनायकम्।
      एकादशं गणपतिं द्वादशं तु गजाननम् ॥४॥
    roman: |
      Navamam Bhalachandram cha dashamam tu Vinayakam
      Ekadasham Ganapatim dvadasham tu Gajananam
    en: >-
      ninth as Bhalachandra, with the moon on his brow; tenth as Vinayaka, the great leader;
      eleventh as Ganapati, the lord of hosts; and twelfth as Gajanana, the elephant-faced.
  - heading: { hi: फलश्रुतिः, roman: Phalashrutih, en: Fruits of recitation }
    hi: |
      द्वादशैतानि नामानि त्रिसन्ध्यं यः पठेन्नरः।
      न च विघ्नभयं तस्य सर्वसिद्धिकरं प्रभो ॥५॥
    roman: |
      Dvadashaitani namani tri-sandhyam yah pathen-narah
      Na cha vighna-bhayam tasya sarva-siddhi-karam prabho
    en: >-
      Whoever recites these twelve names at dawn, noon and dusk has no fear of obstacles. It brings
      every success, O Lord.
  - hi: |
      विद्यार्थी लभते विद्यां धनार्थी लभते धनम्।
      पुत्रार्थी लभते पुत्रान्
      मोक्षार्थी लभते गतिम् ॥६॥
    roman: |
      Vidyarthi labhate vidyam dhanarthi labhate dhanam
      Putrarthi labhate putran
      Moksharthi labhate gatim
    en: >-
      One who seeks learning gains learning, and one who seeks wealth gains wealth. One who seeks
      children gains children, and one who seeks liberation reaches that goal.
  - hi: |
      जपेद्गणपतिस्तोत्रं षड्भिर्मासैः फलं लभेत्।
      संवत्सरेण सिद्धिं च लभते नात्र संशयः ॥७॥
    roman: |
      Japed-Ganapati-stotram shadbhir-masaih phalam labhet
      Samvatsarena siddhim cha labhate natra samshayah
    en: >-
      One who repeats this hymn to Ganapati receives its fruit in six months, and gains full success
      in a year. Of this there is no doubt.
  - hi: |
      अष्टभ्यो ब्राह्मणेभ्यश्च
      लिखित्वा यः समर्पयेत्।
      तस्य विद्या भवेत्सर्वा
      गणेशस्य प्रसादतः ॥८॥
    roman: |
      Ashtabhyo brahmanebhyashcha
      Likhitva yah samarpayet
      Tasya vidya bhavet-sarva
      Ganeshasya prasadatah
    en: >-
      Whoever writes it out and offers it to eight brahmins gains all knowledge, by the grace of
      Ganesha.
